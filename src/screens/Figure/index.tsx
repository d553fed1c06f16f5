import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../components/atoms/IconButton';
import { Text } from '../../components/atoms/Text';
import { FigureImage } from '../../components/organisms/question/FigureImage';
import { ScreenFrame } from '../../components/templates/ScreenFrame';
import { useApp } from '../../context/AppContext';
import type { ScreenProps } from '../routes';
import { styles } from './styles';

const ZOOMS = [1, 1.5, 2, 3];

export function FigureScreen({
  navigation,
  route,
}: ScreenProps<'Figure'>): ReactElement {
  const { imageAsset, alt } = route.params;
  const asset = useApp().bank.figure(imageAsset);
  const [width, setWidth] = useState(0);
  const [step, setStep] = useState(1);

  return (
    <ScreenFrame
      title="Figure"
      subtitle="Drag to see all of it"
      onBack={navigation.goBack}
      footer={
        <>
          <IconButton
            icon="minus"
            label="Zoom out"
            disabled={step === 0}
            onPress={() => setStep(step - 1)}
          />
          <Text variant="heading">{100 * ZOOMS[step]}%</Text>
          <IconButton
            icon="plus"
            label="Zoom in"
            disabled={step === ZOOMS.length - 1}
            onPress={() => setStep(step + 1)}
          />
        </>
      }
    >
      <ScrollView
        contentContainerStyle={styles.down}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <ScrollView
          horizontal
          tabIndex={0}
          contentContainerStyle={styles.across}
        >
          <View style={{ width: width * ZOOMS[step] }}>
            {asset && <FigureImage asset={asset} alt={alt} />}
          </View>
        </ScrollView>
      </ScrollView>
    </ScreenFrame>
  );
}
