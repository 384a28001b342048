import sharp, {type Sharp} from 'sharp';

/** Renders `svg` with its longer side at `sizePx`, keeping its aspect ratio. */
export function rasterizeSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx, {fit: 'inside'});
}
