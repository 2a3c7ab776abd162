import { Image as LocalImage } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ComposerScreen } from '@/app/components/community/ComposerScreen';
import { PhotoCard } from '@/app/components/photos/PhotoCard';
import { RemovePhotoButton } from '@/app/components/photos/PhotoTiles';
import { showToast, TextField } from '@/app/components/ui';
import { SERIAL_REMINDER } from '@/app/content/community';
import { usePostStory } from '@/app/hooks/community/useStories';
import { usePhotoPicker } from '@/app/hooks/photos/usePhotoPicker';
import { useDiscardConfirmation } from '@/app/hooks/ui/useDiscardConfirmation';
import { useForm } from '@/app/hooks/ui/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { storySchema } from '@/app/schemas/community';
import { MAX_LENGTHS } from '@/app/schemas/text';
import { radius } from '@/app/styles';

export function NewStoryScreen({ navigation }: ScreenProps<'NewStory'>): ReactElement {
  const pickPhoto = usePhotoPicker();
  const postStory = usePostStory();
  const form = useForm({
    schema: storySchema,
    initialValues: { text: '', photoUri: null },
    async onSubmit(draft) {
      await postStory(draft);
      showToast('Your story is live.');
      navigation.goBack();
    },
  });
  const { photoUri } = form.values;
  useDiscardConfirmation(form.hasUnsavedEdits);

  return (
    <ComposerScreen title="New story" form={form} submitLabel="Post story">
      <TextField
        label="Story"
        placeholder="New stock, a market update, an event…"
        hint={SERIAL_REMINDER}
        multiline
        characterLimit={MAX_LENGTHS.story}
        {...form.getInputProps('text')}
      />
      <PhotoCard
        kind="story"
        canAdd={photoUri === null}
        onAdd={() => pickPhoto((uri) => form.setValue('photoUri', uri))}
      >
        {photoUri !== null && (
          <View>
            <LocalImage
              source={photoUri}
              accessibilityLabel="Preview of your photo"
              style={styles.preview}
            />
            <RemovePhotoButton onPress={() => form.setValue('photoUri', null)} />
          </View>
        )}
      </PhotoCard>
    </ComposerScreen>
  );
}

const styles = StyleSheet.create({ preview: { aspectRatio: 4 / 3, borderRadius: radius.field } });
