export { writePdf } from './document';
export { footerFitsMargin } from './footer';
