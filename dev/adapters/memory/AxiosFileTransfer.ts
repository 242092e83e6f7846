import axios from 'axios';
import type { FileTransfer, HttpResponse, TransferRequest } from '../../../src/services/adapters';
import type { InMemoryPhotoStorage } from './InMemoryPhotoStorage';

export class AxiosFileTransfer implements FileTransfer {
  readonly downloadsByUri = new Map<string, string>();
  /** Call its `onProgress` while the server holds the request. */
  lastUpload: TransferRequest | null = null;

  constructor(private readonly photoStorage: InMemoryPhotoStorage) {}

  async uploadFile(fileUri: string, request: TransferRequest): Promise<HttpResponse> {
    const file = this.photoStorage.filesByUri.get(fileUri);
    if (!file) {
      throw new Error(`File ${fileUri} does not exist`);
    }
    this.lastUpload = request;
    const { url, headers, signal } = request;
    const { status, data } = await axios.put<string>(url, file.content, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
    });
    return { status, body: data };
  }

  async downloadFile(
    fileName: string,
    { url, headers, signal, onProgress }: TransferRequest,
  ): Promise<string> {
    const { data } = await axios.get<string>(url, { headers, signal, responseType: 'text' });
    onProgress(data.length, data.length);
    const fileUri = `file:///cache/${fileName}`;
    this.downloadsByUri.set(fileUri, data);
    return fileUri;
  }

  async clearCaches(): Promise<void> {
    this.downloadsByUri.clear();
  }
}
