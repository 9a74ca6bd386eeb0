import { UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { MAX_UPLOAD_BYTES } from '../../../shared/limits';
import { ApiError } from '../common/api-error';

export const AcceptsImage = () =>
  UseInterceptors(
    FileInterceptor('file', { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } }),
  );

export const ImageBytes = () =>
  UploadedFile({
    transform(file?: Express.Multer.File): Buffer {
      if (!file) {
        const message = 'Send the image as the multipart field "file".';
        throw new ApiError('invalid_image', message, { fields: { file: message } });
      }
      return file.buffer;
    },
  });
