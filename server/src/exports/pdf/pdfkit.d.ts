declare namespace PDFKit.Mixins {
  interface PDFFont {
    /** Adds the form that takes a parsed font. */
    registerFont(name: string, font: ReturnType<typeof import('fontkit').openSync>): this;
  }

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
