// Tailwind reads its configuration from the working directory, which is dev/ during the export.
export { default } from '../tailwind.config';
