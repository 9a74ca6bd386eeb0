import { Controller, Get } from '@nestjs/common';
import { CallerId } from '../auth/access';
import { SimilarUsersService } from './similar-users.service';

@Controller('me/similar-users')
export class SimilarUsersController {
  constructor(private readonly similarUsers: SimilarUsersService) {}

  @Get()
  list(@CallerId() memberId: string) {
    return this.similarUsers.list(memberId);
  }
}
