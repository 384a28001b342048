import sharp, {type Sharp} from 'sharp';

/** Renders `svg` with its shorter side at `sizePx`, keeping its aspect ratio. */
export function rasterizeSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx, {fit: 'outside'});
}

export function wrapInSvg(body: string, width = 100, height = 100): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

/** The outline is about 1.5 times as wide as `blurRadius`. */
export function addOutline(
  body: string,
  {color, blurRadius}: {color: string; blurRadius: number},
): string {
  const filterId = `outline-${blurRadius}`;
  return `<filter id="${filterId}" color-interpolation-filters="sRGB">
    <feGaussianBlur in="SourceAlpha" stdDeviation="${blurRadius}"/>
    <feComponentTransfer result="spread"><feFuncA type="linear" slope="14" intercept="-1"/></feComponentTransfer>
    <feFlood flood-color="${color}"/>
    <feComposite in2="spread" operator="in"/>
    <feComposite in="SourceGraphic"/>
  </filter>
  <g filter="url(#${filterId})">${body}</g>`;
}
