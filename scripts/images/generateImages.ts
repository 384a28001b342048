import {writeBranding} from './writeBranding';
import {writePictures} from './writePictures';

async function generateImages(): Promise<void> {
  const pictureCount = await writePictures();
  await writeBranding();
  console.log(`Wrote ${pictureCount} pictures and the branding images.`);
}

generateImages();
