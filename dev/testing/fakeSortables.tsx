import { View } from 'react-native';

/** Dragging needs layout and gestures, so the end-to-end tests cover it. */
function Grid({ data, renderItem }) {
  return data.map((item, index) => <View key={item.id}>{renderItem({ item, index })}</View>);
}

export default { Grid, Handle: View };

export function useItemContext() {
  return {};
}
