import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { Refusal, UPLOAD_LIMITS, invalid } from '@hibinoki/domain';
import multer from 'multer';

function refuse(error) {
  // A failed system call is our disk's fault. All else is a form that cannot be read.
  if (error.syscall) throw error;
  throw error.code === 'LIMIT_FILE_SIZE'
    ? new Refusal(413, 'tooLarge', { file: 'tooLarge' })
    : invalid({ body: 'invalid' });
}

/** Streams a form's `file` into `folder`, runs `work(path, fields)`, then erases the file. */
export function createUploadReceiver(folder) {
  const limits = { fileSize: UPLOAD_LIMITS.bytes, files: 1, fields: 10, fieldSize: 1024 };
  const readForm = promisify(multer({ dest: folder, limits }).single('file'));

  return async (request, response, work) => {
    await readForm(request, response).catch(refuse);
    if (!request.file) throw invalid({ file: 'required' });
    try {
      return await work(request.file.path, request.body);
    } finally {
      await rm(request.file.path, { force: true });
    }
  };
}
