import {readFileSync} from 'node:fs';
import {ICONS, renderIcon} from './icons';

async function generateIcons(): Promise<void> {
  for (const icon of ICONS) {
    await renderIcon(icon, readFileSync(icon.sourcePath))
      .png({compressionLevel: 9})
      .toFile(icon.outputPath);
  }
  console.log(`Wrote ${ICONS.length} images to android/ and ios/`);
}

generateIcons();
