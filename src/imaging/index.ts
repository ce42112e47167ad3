export { cutPatch, openArtwork, readRows, type Artwork } from './artwork';
export { IMAGE_MIMES, inspectImage } from './inspect';
export { loadPreview, makePreviews } from './previews';
