import { wordList } from "../wordList";

/** Patterns. Polite endings, which close a sentence even without a full stop. */
export const politeEndings = wordList(`
  니다, 니까\\?, 십시오,
  [세어아해예에네게까래데군나가돼봐와워져려줘라대지고든구여셔쳐써켜내빼매봬]요,
  [혀겨펴껴쪄떠꺼타파퍼러뤄꿔둬놔춰]요, 죠
`);

/** Patterns. Plain and note-style endings, which close a sentence only at the end of a line. */
export const plainEndings = wordList(`
  [이한된는었았였했있없같않온간든난른겠친킨힌린인진준둔쓴낸본운]다, [있없했었았였않겠받]음, [가-힣]함, [가-힣]됨,
  [가-힣]임, 바람, 요망, 불가, 금지, 가능, 필수, 제외, 포함, 예정, 완료, 엄금,
  [가-힣][하되우이리내두넣보들르치키]기, 것, [했었았였있없]어, 거야, 이야, [할갈볼줄올낼을]게,
  하자, ㅋ, ㅎ, ㅠ, ㅜ
`);

/** Patterns. Particles and connecting endings, after which a sentence goes on. */
export const openEndings = wordList(`
  [가-힣][은는을를에의와], [가-힣][가-힣][이가도로과], 으로, 에서, 에게, 한테, 부터, 처럼, 보다,
  마다, 이랑, 이나, [하되으이니려리우시가오다]면, [하되이으]며,
  [하되이있없않넣했었았리치키우르내가오주쓰두보먹받붓썰담깔씻]고, [해어아워여라져려쳐돼가와면]서,
  [는은인한]데, 지만, 니까, [으이하되오]니, 도록, [하되]거나, [하되]여, 하게,
  [가-힣][가-힣][한된할될], 위해, 대해, 통해, 따라, 및, 또는, 그리고, 경우, 때, 뒤
`);

/** Patterns. The same, though a noun may end so too. */
export const oftenOpenEndings = wordList(`
  [가-힣][고서면며게아어여워려져싸랑만한던든큼운], 까지, 동안, 후
`);

/** Patterns. How the rest of a word begins, and no word of its own. */
export const wordTails = wordList(`
  니다, 습니, 니까, 세요, 십시오, [을를는은며죠요]$, [을를는며], 으[로면며니세시실나],
  에[서게는도만]?$, 에서, 예요, 에요,
  [의와과로고서면게지기도만가다른된될됨함음임니나라려러어아여야자든던런럼록랑께데]$,
  이[며고라다면란랑에었나]$, 이에요, 이[었라랑], 입니, 됩니, [어아해네게까래데려워져대고군든]요,
  [어아해워려라져]서$, 부터, 까지, 처럼, 보다$, 마다$, 한테, 하[여며고거세시지게도는면기],
  되[어며고거지는면었], [었았였겠셨], 셔[야서도요], 시[기길면고]$, 적[인으], 들[이은을의과에도]$, 지만, 도록, 거나, 는데, 더[라니군],
  로[는도서써]$, [르른를름릇럽렇렵력련렬렴렵령례록론료류률릭린립], 이[가를와]$
`);

/** Words of one syllable. Any other lone syllable at a line's end is the start of a longer word. */
export const shortWords = wordList(`
  수, 것, 거, 때, 뒤, 후, 등, 및, 더, 덜, 안, 못, 잘, 꼭, 다, 또, 좀, 한, 두, 몇, 각, 첫, 새, 그,
  약, 총, 할, 될, 된, 줄, 볼, 갈, 올, 쓸, 낼, 본, 온, 쓴, 큰, 긴, 빈, 뺀, 썬, 둔, 준, 든, 곳, 앞,
  옆, 밑, 밖, 듯, 뿐, 게, 건, 걸, 왜, 뭐, 늘, 곧, 딱, 푹, 꽉, 쭉, 맨, 컵, 써, 봐, 줘, 빼, 떠, 꺼,
  켜, 내, 네
`);

/** Words of one syllable that begin a longer word more often than they stand alone. */
export const shortNouns = wordList(`
  전, 중, 세, 이, 저, 제, 단, 물, 집, 밤, 날, 달, 분, 원, 명, 개, 번, 위, 속, 시, 간, 채, 반, 외,
  해, 불, 손, 발, 눈, 입, 몸, 밥, 술, 차, 책, 옷, 돈, 길, 방, 문, 말, 글, 맛, 색, 잎, 꽃, 비, 면,
  팬, 앱, 끝, 값, 짐, 귤, 알, 일, 향, 흙
`);

/** Syllables that end a word far more often than they stand inside one. */
export const closingSyllables =
  "은는을를에의와과로고서면며도만게께랑든던된될한할까터럼록뒤후때씩쯤";

/** Syllables that end a word about as often as they stand inside one. */
export const oftenClosingSyllables = "이가지기나니어아여해히인운른적간데요다라려워져러야";

/** Common words that begin with a syllable that could also pass for an ending or a lone word. */
export const wordHeads = wordList(`
  있, 없, 않, 주세, 주시, 주십, 바랍, 경우, 수$, 것, 때, 후$, 뒤$, 및, 등$, 또는, 위해, 위한, 대한,
  함께, 모두, 바로, 먼저, 가능, 불가, 필요, 이상, 이하, 이내, 이후, 이전, 이용, 사용, 신청, 확인,
  제출, 참여, 참가, 제공, 지원, 진행, 직접, 다시, 미리, 넣, 같, 많, 좋, 받, 드[립려리], 보세, 마세,
  안$, 못$, 더$, 꼭$, 잘$, 정도, 동안, 정말, 너무, 가장, 모든, 반드시
`);

/** The most formal endings, which close a sentence even in the middle of a line. */
export const formalEndings = wordList(`니다`);

export const particles = wordList(`
  이, 가, 은, 는, 을, 를, 에, 의, 로, 와, 과, 도, 에서, 으로, 에는, 랑
`);

/** Patterns. How 하다, 되다 and 이다 begin, which are written onto the noun before them. */
export const verbForms = wordList(`[합됩입]니, [하해했한할된되돼]`);

/** Patterns. What a number is counted in, written without a space. */
export const counters = wordList(`
  [년월일시분초원명개회장번층호만천억세살박주편점곳권잔병모대인큰컵도배], 작은술
`);

/** Words that tie a quotation into its sentence. */
export const quotingWords = wordList(`라고, 라는, 하고, 하는`);

/** Words that cry out before the sentence that they belong to. */
export const alerts = wordList(`주의, 경고, 중요, 필독, 잠깐, 팁, 꿀팁`);

/** Pairs of syllables that seldom have a space between them. */
export const joinedPairs = wordList(`
  에서, 에게, 때문, 요일, 큰술, 시간, 분간, 일간, 한테, 니까, 는지, 더라, 그만, 만큼, 님께, 안내,
  안전, 잘못, 준비, 다시, 홈페, 페이, 공모, 모전, 수상, 올리, 올려, 올라, 내려, 늘어, 꺼내, 떠오,
  보내
`);
