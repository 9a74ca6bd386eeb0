import {
  type CallHandler,
  type ExecutionContext,
  HttpException,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { MAX_UPLOAD_BYTES } from '../../../shared/limits';
import { ApiError, refusedField } from '../common/api-error';

const limits = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 };

class UploadReader extends FileInterceptor('file', { limits }) {
  // Nest turns only some of the multipart parser's refusals into a 4xx.
  override async intercept(context: ExecutionContext, next: CallHandler) {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof HttpException
        ? error
        : new ApiError('bad_request', 'The upload is not valid multipart/form-data.');
    }
  }
}

export const AcceptsImage = () => UseInterceptors(new UploadReader());

export const ImageBytes = () =>
  UploadedFile({
    transform(file?: Express.Multer.File): Buffer {
      if (!file) {
        throw refusedField(
          'invalid_image',
          'file',
          'Send the image as the multipart field "file".',
        );
      }
      return file.buffer;
    },
  });
