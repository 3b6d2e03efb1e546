/** The label by which the preview finds the stand-in among the demo's links. */
export const APPLE_LINK = 'Apple sign-ins';
