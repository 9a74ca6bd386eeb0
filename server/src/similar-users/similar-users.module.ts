import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module';
import { SimilarUsersController } from './similar-users.controller';
import { SimilarUsersService } from './similar-users.service';

@Module({
  imports: [ImagesModule],
  controllers: [SimilarUsersController],
  providers: [SimilarUsersService],
})
export class SimilarUsersModule {}
