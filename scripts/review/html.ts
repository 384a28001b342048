import {readFileSync} from 'node:fs';
import {escape} from 'es-toolkit';

export function readDataUri(filePath: string, mimeType: string): string {
  return `data:${mimeType};base64,${readFileSync(filePath, 'base64')}`;
}

export function renderEach<T>(
  items: readonly T[],
  renderItem: (item: T, index: number) => string,
): string {
  return items.map(renderItem).join('');
}

export function renderThaana(thaana: string): string {
  return `<span lang="dv" dir="rtl">${escape(thaana)}</span>`;
}

export function renderImage(imageId: string, description: string): string {
  const source = readDataUri(`assets/images/${imageId}.webp`, 'image/webp');
  return `<img alt="${escape(description)}" src="${source}">`;
}

/** Shows `contentHtml` above `clipId`; player.js plays the clip on a click. */
export function renderClipButton(
  clipId: string,
  size: 'large' | 'small',
  contentHtml: string,
): string {
  return `<button class="clip ${size}" data-clip-id="${clipId}">
    ${contentHtml}<code dir="ltr">${clipId}</code>
  </button>`;
}
