import { StyleSheet, View } from 'react-native';

import { PlantArt } from '../../../shared/art';
import { PALETTES, type ThemeName } from '../../../shared/theme';

const PLANT_SIZE = 56;

/** A plant on the page color of each of `themeNames`, side by side. */
export function ThemePreview({ themeNames }: { themeNames: readonly ThemeName[] }) {
  return (
    <View style={styles.preview}>
      {themeNames.map(name => (
        <View
          key={name}
          style={[
            styles.swatch,
            { backgroundColor: PALETTES[name].page, borderColor: PALETTES[name].control },
          ]}
        />
      ))}
      <View style={styles.plant}>
        <PlantArt illustrationId="pilea" potId="terracotta" size={PLANT_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', height: 76 },
  swatch: { borderBottomWidth: 12, flex: 1 },
  plant: { alignItems: 'center', bottom: 10, left: 0, position: 'absolute', right: 0 },
});
