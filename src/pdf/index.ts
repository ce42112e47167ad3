export { writePdf, type PdfJob } from './document';
export { footerFitsMargin } from './footer';
