import { updateAskModels } from './updateAskModels';

void updateAskModels();
