import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { NavigationBar } from '@/components/Header';
import { IconButton, ToolButton } from '@/components/IconButton';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { hasChanges } from '@/domain/editor/history';
import { spacing } from '@/theme';

import { EditorStage } from './EditorStage';
import { GridPicker } from './GridPicker';
import { AdjustPanel } from './panels/AdjustPanel';
import { CropPanel } from './panels/CropPanel';
import { FilterPanel } from './panels/FilterPanel';
import { TemplatePanel } from './panels/TemplatePanel';
import { ToolTabs, type Tool } from './ToolTabs';
import { useEditOutput } from './useEditOutput';
import type { EditorAssets, LoadGridSource } from './useEditorAssets';
import { useRecipeEditor } from './useRecipeEditor';

/** The same for every tool, so that the photo stays in position. */
const PANEL_HEIGHT = 136;

interface EditorWorkspaceProps {
  assets: EditorAssets;
  loadGridSource: LoadGridSource;
}

export function EditorWorkspace({ assets, loadGridSource }: EditorWorkspaceProps) {
  const editor = useRecipeEditor(assets.capture);
  const isChanged = hasChanges(editor.recipe);
  const confirmation = useLeaveConfirmation(isChanged);
  const output = useEditOutput(assets.capture, editor.recipe, confirmation.allowLeaving);
  const [tool, setTool] = useState<Tool>('filters');
  const [pickerPhotoCount, setPickerPhotoCount] = useState<number | null>(null);
  const [isComparing, setIsComparing] = useState(false);
  const { isSaving } = output;

  function selectTool(newTool: Tool) {
    setIsComparing(false);
    setTool(newTool);
  }

  return (
    <>
      {pickerPhotoCount === null ? (
        <View style={[styles.fill, isSaving && styles.inert]}>
          <NavigationBar backIcon="close">
            <IconButton
              icon="arrow-undo-outline"
              label="Undo"
              disabled={!editor.canUndo}
              onPress={editor.undo}
            />
            <IconButton
              icon="arrow-redo-outline"
              label="Redo"
              disabled={!editor.canRedo}
              onPress={editor.redo}
            />
            <IconButton icon="refresh" label="Reset" disabled={!isChanged} onPress={editor.reset} />
            <IconButton icon="share-outline" label="Share" onPress={output.share} />
            <Button
              label="Save"
              size="small"
              disabled={!isChanged}
              onPress={output.save}
              style={styles.save}
            />
          </NavigationBar>
          <EditorStage
            editor={editor}
            assets={assets}
            tool={tool}
            isSaving={isSaving}
            isComparing={isComparing && !isSaving}
            onCompareChange={setIsComparing}
          />
          <View style={styles.panel}>
            {tool === 'filters' && <FilterPanel editor={editor} images={assets.images} />}
            {tool === 'adjust' && <AdjustPanel editor={editor} />}
            {tool === 'crop' && <CropPanel editor={editor} />}
            {tool === 'templates' && (
              <TemplatePanel
                editor={editor}
                images={assets.images}
                onPickPhotos={setPickerPhotoCount}
              />
            )}
          </View>
          <View style={styles.toolbar}>
            <ToolTabs tool={tool} onChange={selectTool} />
            <ToolButton
              icon={isComparing ? 'eye' : 'eye-outline'}
              label="Compare"
              role="switch"
              aria-checked={isComparing}
              isHighlighted={isComparing}
              disabled={!isChanged}
              onPress={() => setIsComparing(!isComparing)}
            />
          </View>
        </View>
      ) : (
        <GridPicker
          photoCount={pickerPhotoCount}
          editor={editor}
          source={assets.capture}
          loadGridSource={loadGridSource}
          onClose={() => setPickerPhotoCount(null)}
        />
      )}
      {output.progressSheet}
      {confirmation.isAsking && !isSaving && (
        <ConfirmSheet
          title="Discard your changes?"
          message="They haven’t been saved. The original photo stays as it is."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={confirmation.leave}
          onClose={confirmation.stay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  toolbar: { flexDirection: 'row', padding: spacing.xs },
  save: { marginLeft: spacing.xs },
  panel: { justifyContent: 'center', minHeight: PANEL_HEIGHT },
});
