export * from './defineTexts';
export * from './language';
export * from './useFormats';
