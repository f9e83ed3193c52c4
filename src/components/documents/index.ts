export * from './ExportFooter';
export * from './ExportStatus';
export * from './LanguageSheet';
