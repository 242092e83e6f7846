import type { Adapters } from '../../../src/services/adapters';
import { AxiosFileTransfer } from './AxiosFileTransfer';
import { FakeCamera } from './FakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeImageEncoder, FakePhotoLibrary } from './fakeImages';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeSharing } from './FakeSharing';
import { InMemoryPhotoStorage } from './InMemoryPhotoStorage';
import { InMemoryStorage } from './InMemoryStorage';

/** The hardware of one phone. It outlives the app's process. */
export class MemoryAdapters implements Adapters {
  readonly storage = new InMemoryStorage();
  readonly secureStorage = new InMemoryStorage();
  readonly network = new FakeNetworkMonitor();
  readonly photoStorage = new InMemoryPhotoStorage();
  readonly imageEncoder = new FakeImageEncoder();
  readonly photoLibrary = new FakePhotoLibrary();
  readonly fileTransfer = new AxiosFileTransfer(this.photoStorage);
  readonly sharing = new FakeSharing();
  readonly camera = new FakeCamera();
  readonly DatePicker = FakeDatePicker;
}
