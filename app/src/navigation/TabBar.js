import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/index.js';
import { COLUMN, RADIUS, SPACE } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';

export const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation();
  const { card, tint } = useColors();

  return (
    <View style={{ backgroundColor: card, paddingBottom: insets.bottom }}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, at) => {
          const { icon, Badge } = descriptors[key].options;
          const isOpen = at === state.index;
          const tone = isOpen ? 'rose' : 'muted';
          const open = () => {
            // The open tab's stack hears this, and returns to its first screen.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!isOpen) navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isOpen}
              style={styles.tab}
              onPress={open}
            >
              <View style={[styles.icon, { backgroundColor: isOpen ? tint.rose : card }]}>
                <Icon name={icon} tone={tone} />
              </View>
              <AppText variant="tab" bold={isOpen} tone={tone} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </AppText>
              {Badge && (
                <View style={styles.badge}>
                  <Badge />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { ...COLUMN, flexDirection: 'row', paddingHorizontal: 2 },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: SPACE.sm, gap: 2 },
  badge: { position: 'absolute', top: SPACE.xs, left: '50%', marginLeft: SPACE.xs },
  icon: {
    width: 48,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
