export const DOUGH_BALL_ILLUSTRATION = require('../../assets/dough-ball.webp')

export const STEP_ILLUSTRATIONS = new Map([
  ['ball', require('../../assets/steps/ball.webp')],
  ['bulk', require('../../assets/steps/bulk.webp')],
  ['fold', require('../../assets/steps/fold.webp')],
  ['knead', require('../../assets/steps/knead.webp')],
  ['mix', require('../../assets/steps/mix.webp')],
  ['preheat', require('../../assets/steps/preheat.webp')],
  ['proof', require('../../assets/steps/proof.webp')],
  ['rest', require('../../assets/steps/rest.webp')],
  ['stretch', require('../../assets/steps/stretch.webp')],
  ['top', require('../../assets/steps/top.webp')],
])
