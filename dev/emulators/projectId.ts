/** The demo- prefix keeps the Firebase CLI and SDKs away from every real service. */
export const EMULATOR_PROJECT_ID = 'demo-prizetally';
