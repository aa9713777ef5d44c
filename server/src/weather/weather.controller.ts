import { Controller, Get, Query } from '@nestjs/common';

import { Public } from '../auth/auth.decorators.ts';
import { LatLngDto } from '../common/dto/lat-lng.dto.ts';
import { WeatherDto } from './dto/weather.dto.ts';
import { WeatherService } from './weather.service.ts';

@Public()
@Controller('v1/weather')
export class WeatherController {
  constructor(private readonly weather: WeatherService) {}

  @Get()
  getWeather(@Query() position: LatLngDto): Promise<WeatherDto> {
    return this.weather.getWeather(position);
  }
}
