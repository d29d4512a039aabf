declare module '@nlpjs/neural' {
  type Vector = Record<string, number>;

  export class NeuralNetwork {
    constructor(settings?: { iterations?: number; learningRate?: number });
    train(corpus: { input: Vector; output: Vector }[]): void;
    run(input: Vector): Vector;
  }
}
