/** The app shows this sourceName as a label on every screen that has game data. */
export const SAMPLE_SOURCE_NAME = 'Sample data';
