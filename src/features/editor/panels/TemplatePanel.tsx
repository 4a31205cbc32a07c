import { useState } from 'react';

import { createGridPhoto } from '@/domain/editor/grid';
import { GRID_PHOTO_COUNTS } from '@/domain/editor/recipe';
import type { PreviewImages } from '@/imaging/editor/preview';

import type { RecipeEditor } from '../useRecipeEditor';
import { CaptionSheet } from './CaptionSheet';
import { PanelHint } from './PanelHint';
import { ThumbnailStrip, type ThumbnailOption } from './ThumbnailStrip';
import { ZoomSlider } from './ZoomSlider';

const SINGLE_TEMPLATES = [
  { template: 'none', label: 'None' },
  { template: 'postcard', label: 'Postcard' },
  { template: 'stamp', label: 'Stamp' },
] as const;

interface TemplatePanelProps {
  editor: RecipeEditor;
  images: PreviewImages;
  onPickPhotos: (photoCount: number) => void;
}

function listOptions({ editor, onPickPhotos }: TemplatePanelProps): ThumbnailOption[] {
  const { recipe, change } = editor;
  const singleOptions = SINGLE_TEMPLATES.map(({ template, label }) => ({
    label,
    recipe: { ...recipe, template },
    isSelected: recipe.template === template,
    onPress: () => change({ template }),
  }));
  const gridOptions = GRID_PHOTO_COUNTS.map((photoCount) => {
    const gridPhotos = Array.from(
      { length: photoCount },
      (_, index) => recipe.gridPhotos[index] ?? createGridPhoto(recipe.source),
    );
    return {
      label: `Grid ${photoCount}`,
      recipe: { ...recipe, template: 'grid' as const, gridPhotos },
      isSelected: recipe.template === 'grid' && recipe.gridPhotos.length === photoCount,
      onPress: () => onPickPhotos(photoCount),
    };
  });
  return [...singleOptions, ...gridOptions];
}

export function TemplatePanel(props: TemplatePanelProps) {
  const { editor, images, onPickPhotos } = props;
  const { template, caption, gridPhotos } = editor.recipe;
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const hints = {
    none: { text: 'Frame this photo, or combine several.' },
    stamp: { text: 'Change the stamp’s shape under Crop.' },
    postcard: {
      text: caption || 'Write a line under your photo.',
      action: {
        label: caption ? 'Edit caption' : 'Add caption',
        onPress: () => setIsEditingCaption(true),
      },
    },
    grid: {
      text: 'Drag a photo to move it. Tap it to zoom or swap.',
      action: { label: 'Change', onPress: () => onPickPhotos(gridPhotos.length) },
    },
  };

  function applyCaption(newCaption: string) {
    setIsEditingCaption(false);
    editor.change({ caption: newCaption });
  }

  return (
    <>
      {editor.selectedIndex === null ? (
        <PanelHint {...hints[template]} />
      ) : (
        <ZoomSlider key={editor.selectedIndex} editor={editor} index={editor.selectedIndex} />
      )}
      <ThumbnailStrip label="Template" options={listOptions(props)} images={images} isMatted />
      {isEditingCaption && <CaptionSheet caption={caption} onClose={applyCaption} />}
    </>
  );
}
