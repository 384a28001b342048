import {writePictures} from './writePictures';

async function generateImages(): Promise<void> {
  const pictureCount = await writePictures();
  console.log(`Wrote ${pictureCount} pictures.`);
}

generateImages();
