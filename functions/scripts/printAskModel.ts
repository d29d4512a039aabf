import { MODEL_TRAINERS } from '../src/ask/classifier/training/modelTrainers';

const modelName = process.argv[2] ?? '';
const trainModel = MODEL_TRAINERS.get(modelName);
if (!trainModel) throw new Error(`Unknown modelName "${modelName}"`);
console.log(JSON.stringify(trainModel()));
