import { Controller, Get, NotFoundException, Query } from '@nestjs/common';

import { Public } from '../../src/auth/auth.decorators.ts';
import { MailServer } from './mail-server.ts';

@Public()
@Controller('dev/mail')
export class MailController {
  constructor(private readonly mailServer: MailServer) {}

  @Get()
  getLatestMessage(@Query('to') to: string = ''): { text: string } {
    const message = this.mailServer.findLatestMessage(to);
    if (!message) throw new NotFoundException(`No message was sent to "${to}"`);
    return { text: message.text };
  }
}
