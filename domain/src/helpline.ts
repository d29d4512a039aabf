/** The National Council on Problem Gambling's helpline. The app and Ask both show this number. */
export const HELPLINE_NUMBER = '1-800-522-4700';
