import { Controller, Get } from '@nestjs/common';
import { CallerId, OpenTo } from '../auth/access';
import { IdParam } from '../common/payload.pipe';
import { UsersService } from './users.service';

@Controller('users')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get(':id')
  @OpenTo('guests')
  show(@CallerId() viewerId: string | null, @IdParam() id: string) {
    return this.users.profile(viewerId, id);
  }
}
