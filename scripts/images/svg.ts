import sharp, {type Sharp} from 'sharp';

/** Renders `svg` with its shorter side at `sizePx`, keeping its aspect ratio. */
export function rasterizeSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx, {fit: 'outside'});
}

export function wrapInSvg(body: string, width = 100, height = 100): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}
