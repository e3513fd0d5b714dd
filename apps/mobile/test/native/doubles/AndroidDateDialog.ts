interface Options {
  minimumDate?: number;
  maximumDate?: number;
}

/** Android's date dialog. On iOS the picker is a view, and needs no double. */
export class AndroidDateDialog {
  /** Set while the dialog is on screen. */
  shown?: Options & { close(picked?: Date): void };

  readonly nativeModule = {
    open: (options: Options) =>
      new Promise((resolve) => {
        const close = (picked?: Date) => {
          this.shown = undefined;
          resolve(
            picked
              ? {
                  action: 'dateSetAction',
                  timestamp: picked.getTime(),
                  utcOffset: -picked.getTimezoneOffset(),
                }
              : { action: 'dismissedAction' },
          );
        };
        this.shown = { ...options, close };
      }),
    dismiss: async () => this.shown?.close(),
  };
}
