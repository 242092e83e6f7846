import Barcode from 'iconsax-react-nativejs/dist/cjs/Barcode';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import Hashtag from 'iconsax-react-nativejs/dist/cjs/Hashtag';
import TaskSquare from 'iconsax-react-nativejs/dist/cjs/TaskSquare';
import Text from 'iconsax-react-nativejs/dist/cjs/Text';
import ToggleOnCircle from 'iconsax-react-nativejs/dist/cjs/ToggleOnCircle';
import type { FieldKind } from '../../../api/generatedApi';
import type { IconComponent } from '../../../components/Icon';

export const FIELD_KINDS: Record<
  FieldKind,
  { kind: FieldKind; name: string; icon: IconComponent }
> = {
  text: { kind: 'text', name: 'Text', icon: Text },
  number: { kind: 'number', name: 'Number', icon: Hashtag },
  choice: { kind: 'choice', name: 'Choice', icon: TaskSquare },
  date: { kind: 'date', name: 'Date', icon: Calendar },
  yesno: { kind: 'yesno', name: 'Yes / No', icon: ToggleOnCircle },
  barcode: { kind: 'barcode', name: 'Barcode', icon: Barcode },
  photos: { kind: 'photos', name: 'Photos', icon: Camera },
};
