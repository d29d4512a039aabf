declare module '@nlpjs/neural' {
  type Vector = Record<string, number>;

  export class NeuralNetwork {
    constructor(settings: {
      iterations: number;
      learningRate: number;
      momentum: number;
      /** The slope of the activation function. */
      alpha: number;
    });
    train(corpus: { input: Vector; output: Vector }[]): void;
    /** Returns the bias of `intent` and its weight for each key of `input`. */
    explain(input: Vector, intent: string): { weights: Vector; bias: number };
  }
}
