/** How the app and the server's pages describe a dog: in English, then in Filipino. */
export const DOG_WORDS = {
  status: {
    active: ['Aspin', 'Aspin'],
    missing: ['Missing', 'Nawawala'],
    found: ['Found', 'Nakauwi na'],
    deceased: ['Passed away', 'Pumanaw na'],
    hidden: ['Hidden', 'Nakatago'],
  },
  sex: { m: ['Male', 'Lalaki'], f: ['Female', 'Babae'], unknown: ['Not sure', 'Di sigurado'] },
  colours: {
    black: ['Black', 'Itim'],
    brown: ['Brown', 'Brown'],
    tan: ['Tan', 'Kayumanggi'],
    cream: ['Cream', 'Krema'],
    white: ['White', 'Puti'],
    grey: ['Grey', 'Abuhin'],
    brindle: ['Brindle', 'Tigre'],
    spotted: ['Spotted', 'Batik-batik'],
  },
  temperament: {
    friendly: ['Friendly', 'Maamo'],
    shy: ['Shy', 'Mahiyain'],
    wary: ['Wary', 'Mailap'],
    aggressive: ['Aggressive', 'Matapang'],
    unknown: ['Can’t tell', 'Di masabi'],
  },
  conditions: {
    injured: ['Injured', 'May sugat'],
    thin: ['Thin', 'Payat'],
    mange: ['Mange', 'May galis'],
    pregnant: ['Pregnant', 'Buntis'],
    nursing: ['Nursing', 'Nagpapasuso'],
    collared: ['Collared', 'May collar'],
  },
} as const;
