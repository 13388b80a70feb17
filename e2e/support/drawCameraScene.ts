import { drawPortrait, saveCameraFile } from '../../demo/pictures';

/** A small scene keeps the fake camera cheap. Tests of the 2,048 px ceiling bring a large one. */
export default async function drawCameraScene() {
  saveCameraFile('portrait', await drawPortrait({ width: 768, height: 1024 }));
}
