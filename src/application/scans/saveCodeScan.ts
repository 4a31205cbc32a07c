import { insertScan } from '@/data/scanRepository';
import { getCodeSearchText, getCodeTitle } from '@/domain/codes/describeCode';
import { parseCode } from '@/domain/codes/parseCode';
import type { ParsedCode } from '@/domain/codes/payload';
import type { Scan } from '@/domain/scan';

import type { AppContext } from '../appContext';
import type { ReadCode } from './readCodes';
import { writeScans } from './writeScans';

export function createCodeScan(id: string, code: ParsedCode, createdAt: Date): Scan {
  return {
    id,
    type: 'code',
    createdAt: createdAt.toISOString(),
    codeFormat: code.format,
    payloadType: code.type,
    payload: code.text,
    isLink: code.link !== null,
    title: getCodeTitle(code),
    preview: '',
    pageCount: 0,
    imageUri: null,
    ocrText: null,
    ocrLanguage: null,
  };
}

export async function saveCodeScan(
  context: AppContext,
  { format, payload }: ReadCode,
  createdAt: Date = new Date(),
): Promise<Scan> {
  const code = parseCode(format, payload);
  const scan = createCodeScan(context.services.system.createUuid(), code, createdAt);
  await writeScans(context, (transaction) =>
    insertScan(transaction, scan, getCodeSearchText(code)),
  );
  return scan;
}
