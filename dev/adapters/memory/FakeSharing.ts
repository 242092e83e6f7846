import type { Sharing } from '../../../src/services/adapters';

export class FakeSharing implements Sharing {
  readonly sharedFiles: { fileUri: string; mimeType: string }[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(fileUri: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ fileUri, mimeType });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
