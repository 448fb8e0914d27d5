import { wordList } from "../wordList";

/** Phrases that only an interface says. */
export const controls = wordList(`
  로그인, 로그아웃, 회원가입, 장바구니, 장바구니 담기, 구매하기, 바로구매, 선물하기, 주문하기,
  결제하기, 쿠폰 받기, 찜, 찜하기, 구독, 구독중, 채널 추가, 친구 추가, 소식받기, 알림받기,
  알림 설정, 공유, 저장, 저장하기, 신고, 좋아요, 공감, 댓글, 답장, 전체 답장, 전체 회신, 전달, 더보기,
  전체보기, 자세히 보기, 모두 보기, 상세보기, 펼치기, 펼쳐보기, 접기, 번역하기, 목록, 목록으로,
  이전글, 다음글, 맨 위로, 닫기, 뒤로, 취소, 완료, 수정, 삭제, 복사, 링크 복사, 검색, 보내기, 전송,
  채팅하기, 송금하기, 전화문의, 길찾기, 글쓰기, 다운로드, 인쇄, 앱 열기, 앱으로 보기, 최신순,
  인기순, 등록순, 추천순, 필터, 읽음, 안읽음, 수정됨, 전송됨, 접수중, 모집중, 판매중, 예약중,
  진행중, 작성자, 글쓴이, 가가, 받은편지함, 받은메일함, Web발신, 알림톡 도착, 여기까지 읽으셨습니다, 온라인,
  고정됨, 더 보기, 암호 입력, 긴급상황, 긴급전화, 마감순, 재검색, 다시 시도, 초기화, 일시 정지,
  재설정, 모두 저장, 스팸 신고, 문의하기, 예약하기, 관심 등록, 기사 원문, 글자 크기, PC 버전,
  본문 기타 기능, 새 메시지, 읽지 않은 메시지, 스토리에 추가, 미리보기, 도움이 돼요, 차단,
  아쉬워요, 나도 궁금해요, 질문하기, 배송 조회, 상담 종료, 자세히, 회원탈퇴, 뒤로 가기
`);

/** Controls that stand by a post, and that never state anything of a thing or an event. */
export const postActions = wordList(`
  팔로우, 팔로잉, 맞팔로우, 구독하기, 이웃추가, 공유하기, 신고하기, 답글, 답글 달기, 답글 쓰기,
  댓글 달기, 댓글 쓰기, 번역 보기, 도움돼요, 표정 짓기, 편집, 스크랩
`);

/** Names of tabs, screens and apps. They can be content too, so company or position decides. */
export const destinations = wordList(`
  홈, 메뉴, 전체, 탐색, 둘러보기, 피드, 추천, 인기, 최신, 랭킹, 베스트, 알림, 소식, 채팅, 친구,
  마이, MY, 마이페이지, 내 정보, 프로필, 설정, 보관함, 관심, 즐겨찾기, 카테고리, 쇼핑, 혜택, 이벤트,
  커뮤니티, 게시판, 게시물, 공지, 공지사항, 정보, 소개, 상세, 상세정보, 상세내용, 상품정보,
  상품설명, 리뷰, 후기, 문의, 사진, 동영상, 지도, 주변, 전화, 예약, 출발, 도착, 내역, 주문내역,
  일정, 캘린더, 카메라, 시계, 날씨, 메모, 메일, 메시지, 갤러리, 파일, 계산기, 음악, 건강, 블로그,
  카페, 뉴스, 레시피, 고객센터, 이용약관, 개인정보처리방침, 확인, 이전, 다음, 등록, 신청, 담기,
  게시글, 달력, 이력, 폴더, 릴스, 키패드, 최근기록, 연락처
`);

/** Patterns. They may be buttons among others, and by themselves are a state. */
export const states = wordList(`[가-힣]+ ?(?:됨|중|완료)`);

/** Words that narrow a destination and leave it one. */
export const qualifiers = wordList(`내, 나의, 마이, 전체, 모든, 최근, 인기, 찜한, 저장한`);

/** How a longer tab's name ends. */
export const destinationEndings = wordList(`정보, 후기, 리뷰, 문의, 안내, 소개, 목록, 내역, 이력`);

/** How the name of a site, a board or a shop ends. */
export const siteEndings = wordList(
  `게시판, 공지, 알림장, 센터, 스토어, 카페, 밴드, 블로그, 모임, 채널`,
);

/** How the name ends of whoever signs a notice. */
export const signatureEndings = wordList(
  `소, 장, 회, 팀, 과, 부, 실, 국, 단, 원, 관, 청, 점, 교, 사, 센터, 일동, 드림, 올림`,
);

/** Patterns. How a button's label ends. */
export const buttonEndings = wordList(`
  하기, 보기, 받기, 가기, 쓰기, 담기, 열기, 찾기, 걸기, 짓기, 달기, 듣기, 읽기, 풀기, 내기,
  남기기, 올리기, 접기, 바꾸기, 지우기, 불러오기, 가져오기
`);

/** The same, though a notice says these too. */
export const buttonNouns = wordList(`
  선택, 저장, 추가, 등록, 다운로드, 공유, 복사, 조회, 변경, 시작, 설정, 문의, 신청, 예약, 취소,
  결제, 구매, 확인, 요청, 이동, 작성, 관리, 전달, 구독, 만들기, 삭제, 수정, 편집, 검색,
  로그인, 업로드, 초대, 제거, 해제, 가입
`);

/** Patterns. The grey prompts of search fields. */
export const searchPrompts = wordList(
  `.*검색(?:하기|(?:해 ?[보주]|하)세요)?, .*검색어.*, .*검색할 .*`,
);

/** Patterns. The grey prompts of fields for a message or a comment. */
export const messagePrompts = wordList(`
  (?:\\S+ )?(?:\\S+ )?(?:문자 ?)?(?:메시지|메세지|댓글|답글|질문|내용|의견)[을를]? ?(?:입력|보내|남겨|남기|추가|작성|게시|달아|달기)\\S*(?: \\S*세요)?,
  (?:문자 ?)?메시지, 채팅이 불가능.*, 무엇이든 물어 ?보세요,
  \\D*(?:입력|[해어겨] ?보)[가-힣 ]*세요(?:\\.\\.|…)
`);

/** Patterns. The grey prompts of a form's fields. */
export const fieldPrompts = wordList(
  `(?!반드시|꼭|정확|미리|먼저)(?:[가-힣]+ )?[가-힣]+[을를] (?:입력|선택|작성|등록)(?:하|해 ?주)세요`,
);

/** Patterns. Whole lines that an app or a site writes around what it shows. */
export const notices = wordList(`
  (?:댓글|답글|리뷰|후기) ?[\\d\\x2c]* ?개? ?(?:모두|더|전체)? ?(?:보기|접기|숨기기), \\d+ ?/ ?\\d+자,
  (?:아직 )?(?:(?:등록|작성)된 )?(?:댓글|게시글|게시물|리뷰|알림)[이가] 없(?:습니다|어요),
  .*님이 (?:들어왔|나갔|입장|퇴장|.*초대했|좋아합).*, .*명이 좋아합니다, .*무단 ?전재.*,
  .*님에게 보내는 답글, .*명에게 도움.*,
  (?:[가-힣]+ )?(?:[가-힣]+ )?(?:더 ?보기|바로 ?가기),
  삭제된 (?:메시지|댓글)입니다, \\d+개의 새(?:로운)? ?(?:글|댓글|메시지|알림), 첫 댓글을 .*, 이 누리집은 .*, 이 \\S+ 신고하기,
  (?:이전|다음) ?글 ?[|:].*, (?:개인정보 ?처리방침|이용약관) ?[·|].*, 정보 ?수정 ?제안\\S*,
  첨부 ?파일 ?\\d+개?(?: 모두 ?저장)?, [+＋] ?(?:\\D* )?(?:항목|작업|알림|할 일)(?: 추가)?,
  (?:마지막 ?|최근 ?)?(?:수정|편집)된? ?(?:시간|시각|날짜).*,
  보통 (?:\\S+ )?\\S+ 이?내에? (?:응답|답변|답장)(?:합니다|해요)?(?: · \\S+)?,
  이 (?:페이지|정보|답변|글).*(?:만족하|도움이).*\\?,
  (?:즐겨찾기|장바구니|보관함|클립보드|(?:찜|관심) ?목록)에서? (?:추가|저장|삭제|복사|담)\\S*,
  (?:링크|주소)가 복사\\S*, \\S+ ?님\\x2c? (?:환영합니다|반갑습니다)
`);

/** Patterns. Headings over what the app suggests next. */
export const suggestions = wordList(`
  (?:추천|관련|비슷한|인기|연관|다른) ?(?:레시피|상품|글|기사|영상|동영상|게시물|공고|매물|콘텐츠),
  .*함께 ?(?:본|보면|구매한|많이|볼).*(?:상품|글|영상|레시피|매물|공고),
  .*의 ?다른 ?(?:글|물품|상품|레시피|영상), 최근 ?본 .*, 이런 .*어때요, 많이 ?본 .*,
  회원님을 위한 .*, 이 \\S+ 인기 ?글
`);

export const cookieNotices = wordList(`쿠키를 사용, 쿠키 (?:정책|설정)`);

export const siteWords = wordList(`사이트, 정책, 서비스, 개인 ?정보, 브라우저`);

export const advertMarks = wordList(`광고, 스폰서, 스폰서 광고, 파워링크`);

/** What an app counts beside a post. */
export const counted = wordList(`
  조회, 조회수, 좋아요, 댓글, 답글, 공감, 추천, 비추천, 공유, 스크랩, 관심, 채팅, 찜, 리뷰, 후기,
  평점, 별점, 구독자, 팔로워, 팔로잉, 게시물, 읽음, 표정, 저장, 재게시, 리트윗, 인용, 북마크, 멤버,
  상품평, 싫어요, 도움돼요, 답변, 만족도, 매너온도, 결과, 게시글, 글, 메모
`);

/** Patterns. Longer names of screens. */
export const screenNames = wordList(
  `[가-힣]+ ?상세(?: ?보기| ?정보)?, (?:\\S+ )?검색 ?결과, [가-힣/]+ ?(?:게시판|내역)`,
);

/** Words that may stand among counts. */
export const countFillers = wordList(`
  개, 건, 명, 회, 만, 천, 만회, 천회, 만명, 천명, 만개, 천개, 개의, 수, 요리, 상품, 구매, 방문자,
  블로그, 마음에, 들어요, 거래, 검색, 작성한
`);

/** Patterns. How long ago something was posted. */
export const ages = wordList(`\\d+ ?(?:초|분|시간|일|주|개월|달|년) ?전, 방금(?: 전)?`);

/** The words of a time stamp or a day divider. */
export const stampWords = wordList(`
  오전, 오후, 오늘, 어제, 년, 월, 일, 화, 수, 목, 금, 토, 읽음, 작성, 입력, 수정, 작성일, 등록일,
  게시일, 월요일, 화요일, 수요일, 목요일, 금요일, 토요일, 일요일
`);

export const keyboardRows = wordList(`ㅂㅈㄷㄱㅅㅛㅕㅑㅐㅔ, ㅁㄴㅇㄹㅎㅗㅓㅏㅣ, ㅋㅌㅊㅍㅠㅜㅡ`);

export const spaceKeys = wordList(`스페이스, 간격, 한국어`);

export const messageWords = wordList(`메시지, 메세지`);

export const homeWords = wordList(`홈`);

export const recentDays = wordList(`오늘, 어제`);

export const halfDays = wordList(`오전, 오후`);

export const timeUnits = wordList(`분, 시간, 일, 주`);

/** What shortens a large count. */
export const thousands = wordList(`만, 천`);

/** Patterns. */
export const viewCounts = wordList(`조회수? ?[\\d\\x2c. ]+[만천]?회?`);

export const weekdayRows = wordList(`일월화수목금토, 월화수목금토일`);

/** What makes a control's noun a verb, as in 팔로우하기. */
export const verbEnding = "하기";

/** Patterns. Links that act on what the app shows. In someone's list they are things to do. */
export const appActions = wordList(`
  (?:\\S+ )?(?:지도|상세|원문|영수증|내역|리뷰|후기|댓글|메뉴|사진|정보|프로필|목록|앱|버전)(?:에서|으?로)? ?(?:펼쳐 ?)?(?:보기|쓰기|열기),
  (?:색상|옵션|사이즈|수량|날짜) ?선택, (?:url|링크|주소|계좌 ?번호) ?복사, (?:쿠폰|앱) ?다운로드,
  (?:재입고 )?알림 ?신청, (?:전체|인기|베스트) ?댓글, (?:쪽지|메시지) ?보내기, 사이즈 ?가이드,
  (?:[가-힣]+ )?(?:[가-힣]+ )?[가-힣]+러 ?가기, (?:(?:최신|인기|등록|추천|마감|거리|조회)순 ?)+,
  (?:항목|작업) ?추가, (?:\\S+ )?재검색
`);

/** Patterns. Words of greeting, thanks and laughter. None is a yes or a no. */
export const smallTalk = wordList(`
  [ㅋㅎㅠㅜ]+, ㄱㅅ, ㄷㄷ+, 하하+, 안녕(?:하세요|하십니까)?, 반가워요?, 반갑습니다, 고마워요?,
  고맙습니다, 고맙다, 감사(?:합니다|해요|드려요|드립니다)?, 땡큐, [화파]이팅, 대박, 헐, 우와,
  수고(?:하셨습니다|하세요|했어요?)
`);

/** Patterns. Words that add nothing to those. */
export const chatFillers = wordList(
  `오+, 와+, 아+, 앗, 정말, 진짜, 너무, 다들, 모두, 여러분, 정보`,
);

/** Yes and no as people type them, which look like misread icons. */
export const shortAnswers = wordList(`ㅇㅇ, ㄴㄴ, ㅇㅋ, ㄱㄱ`);

/** Who follows an account. */
export const audiences = wordList(`팔로워`);

/** The first of a row of filters. */
export const allFilters = wordList(`전체`);
