import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { TasteTestPayload } from '../../../shared/payloads/taste';
import { CallerId } from '../auth/access';
import { TasteTestService } from './taste-test.service';

@Controller('tests')
export class TasteTestController {
  constructor(private readonly tasteTest: TasteTestService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  submit(@CallerId() memberId: string, @Body() { answers }: TasteTestPayload) {
    return this.tasteTest.submit(memberId, answers);
  }
}
