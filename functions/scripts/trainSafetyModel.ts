import { updateSafetyModel } from './updateSafetyModel';

void updateSafetyModel();
