import { Equals, ValidateBy } from 'class-validator';

import { LABEL_FONT } from '../../../../core/tiles/label-font.ts';
import { isGlyphRange } from '../glyphs.ts';

export class GlyphRangeDto {
  @Equals(LABEL_FONT)
  font!: string;

  /** 256 code points, such as `0-255`. */
  @ValidateBy(
    { name: 'isGlyphRange', validator: { validate: isGlyphRange } },
    { message: 'range must be a block of 256 code points, such as 0-255' },
  )
  range!: string;
}
