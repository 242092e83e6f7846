import type { ComponentType, Ref } from 'react';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface NetworkMonitor {
  /** Asks the operating system again, because changes in the background can be missed. */
  checkConnection(): Promise<boolean>;
  /** Returns the function that unsubscribes. `listener` may receive the same value repeatedly. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Durable photo files, in one directory per report. */
export interface PhotoStorage {
  movePhoto(sourceUri: string, reportId: string, photoId: string): Promise<void>;
  getPhotoUri(reportId: string, photoId: string): string;
  hasPhoto(reportId: string, photoId: string): Promise<boolean>;
  listReportIds(): Promise<string[]>;
  /** Succeeds when the directory does not exist. */
  deleteDirectory(reportId: string): Promise<void>;
}

export interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

export interface JpegOptions {
  /** One edge only, so that the aspect ratio is kept. Null keeps the size. */
  resize: { width: number } | { height: number } | null;
  quality: number;
}

export interface ImageEncoder {
  /** Writes a temporary JPEG file. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<SourceImage & { bytes: number }>;
}

export interface PhotoLibrary {
  /** Returns no images when the user cancels. */
  pickImages(maxCount: number): Promise<SourceImage[]>;
  /** Returns, once, the images picked while Android had destroyed the activity. */
  recoverPickedImages(): Promise<SourceImage[]>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `totalBytes` is not positive when the size is unknown. */
  onProgress(transferredBytes: number, totalBytes: number): void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface FileTransfer {
  /** Sends a PUT. Resolves for any HTTP status, and rejects on a network error or an abort. */
  uploadFile(fileUri: string, request: TransferRequest): Promise<HttpResponse>;
  /** Returns the URI of a temporary file. Rejects on a status other than 2xx too. */
  downloadFile(fileName: string, request: TransferRequest): Promise<string>;
  /** Deletes downloaded files, cached images and temporary photos. */
  clearCaches(): Promise<void>;
}

export interface Sharing {
  shareFile(fileUri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

/** A barcode as the camera library reports it. */
export interface CameraBarcode {
  type: string;
  data: string;
  raw?: string;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Repeats while the barcode stays in view. */
  onBarcode(barcode: CameraBarcode): void;
  onError(): void;
}

export interface PhotoViewHandle {
  takePicture(): Promise<SourceImage>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoViewHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Both views fill their parent and hold the camera while they are mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}

export interface DatePickerProps {
  title: string;
  initialDate: Date;
  onSelect(date: Date): void;
  onCancel(): void;
}

/** Everything that needs the phone's hardware or operating system. */
export interface Adapters {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  photoStorage: PhotoStorage;
  imageEncoder: ImageEncoder;
  photoLibrary: PhotoLibrary;
  fileTransfer: FileTransfer;
  sharing: Sharing;
  camera: Camera;
  /** Open while mounted. It calls exactly one of `onSelect` and `onCancel`. */
  DatePicker: ComponentType<DatePickerProps>;
}
