import type { Camera } from '../services/camera';

export const expoCamera: Camera = {};
