declare namespace PDFKit.Mixins {
  interface PDFText {
    /** Adds the object form of `features`, which can turn a default feature off. */
    text(
      text: string,
      x: number,
      y: number,
      options: Omit<TextOptions, 'features'> & {
        features: Partial<Record<OpenTypeFeatures, boolean>>;
      },
    ): this;
  }
}
