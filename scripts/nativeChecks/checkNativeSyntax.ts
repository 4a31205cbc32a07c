import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { PROJECT_DIRECTORY, readText } from './support';

const LANGUAGES: Record<string, string> = { '.kt': 'kotlin', '.swift': 'swift' };

function listFiles(directory: string): string[] {
  const absoluteDirectory = path.join(PROJECT_DIRECTORY, directory);
  if (!existsSync(absoluteDirectory)) return [];
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' }).map((file) =>
    path.join(directory, file),
  );
}

function listPatchedFiles(): string[] {
  return listFiles('patches').flatMap((patch) =>
    Array.from(readText(patch).matchAll(/^\+\+\+ b\/(.+)$/gm), (match) => match[1]),
  );
}

function findSyntaxErrors(file: string): string[] {
  return parse(LANGUAGES[path.extname(file)], readText(file))
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
    .map((node) => `${file}:${node.range().start.line + 1}: syntax error`);
}

/** Parses the app's Swift and Kotlin. Types and symbols are not checked. */
export async function checkNativeSyntax(): Promise<string[]> {
  registerDynamicLanguage({ kotlin, swift });
  const files = [...listFiles('modules'), ...listPatchedFiles()].filter(
    (file) => path.extname(file) in LANGUAGES,
  );
  const errors = files.flatMap(findSyntaxErrors);
  assert(errors.length === 0, errors.join('\n'));
  return [`${files.length} Swift and Kotlin files`];
}
