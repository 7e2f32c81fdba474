import { spellings } from './words';

// After the lists of USPS Publication 28, Canada Post and AS 4590, and common British usage.

export const streetTypes = spellings(`st street str strt saint, rd road, ave avenue av aven avn,
  blvd boulevard boulevarde bvd blv boul boulv bd, dr drive drv dv dve doctor, ln lane, ct court crt,
  pl place, sq square sqr, ter terrace terr tce, cres crescent cr crsnt, cl close cls,
  cir circle circ crcl, pkwy parkway pky pwy pkway, hwy highway hiway hway, fwy freeway frwy,
  expy expressway expwy, tpke turnpike trnpk, trl trail tr, way wy, pde parade, cct circuit circt,
  esp esplanade espl, gdns gardens grdns, gr grove grv gv gro, plz plaza, aly alley ally,
  rte route rt, xing crossing crssng, mews, row, walk wlk, quay qy, loop, pike, broadway bway bdwy,
  rue, ch chemin, cswy causeway, cv cove, mall`);

// These lead with the whole word, so that "Lk View" and "Lakeview" run together alike.
export const directions = spellings(`north n nth nord, south s so sth sud, east e est estate,
  west w ouest o, northeast ne, northwest nw, southeast se, southwest sw`);

export const ordinals = spellings(`1 first one, 2 second two, 3 third three, 4 fourth four,
  5 fifth five, 6 sixth six, 7 seventh seven, 8 eighth eight, 9 ninth nine, 10 tenth ten,
  11 eleventh eleven, 12 twelfth twelve, 13 thirteenth, 14 fourteenth, 15 fifteenth, 16 sixteenth,
  17 seventeenth, 18 eighteenth, 19 nineteenth, 20 twentieth twenty, 30 thirtieth, 40 fortieth,
  50 fiftieth`);

export const placeWords = spellings(`annex anx, approach app, arcade arc, autoroute aut, bayou byu,
  beach bch, bend bnd, bluff blf, bluffs blfs, bridge br brg, brook brk, business bus, bypass byp bypa,
  camp cp, canyon cyn, cape cpe, center centre ctr cntr, central ctrl, cliff clf, club clb, common cmn,
  commons cmns, concession conc, concourse con, corner cnr cor crn, corners cors crnrs,
  cottage cott ctge, cottages cotts, course crse, courtyard ctyd, creek crk ck, crest crst,
  crossroad xrd, crossroads xrds, embankment emb, estates ests, extension ext exten, falls fls,
  ferry fry, field fld, fields flds, ford frd, forest frst, forge frg, fork frk, forks frks, fort ft,
  garden gdn, gateway gtwy gwy, glen gln, great gt, green grn, harbor harbour hbr harbr, haven hvn,
  heights hts htgs, highlands hghlds, hill hl, hills hls, hollow holw, house hse, industrial ind indl,
  international intl, island is isld, junction jct jctn jnc, junior jr, knoll knl, lake lk, lakes lks,
  landing lndg, little lt, lodge ldg, lower lwr, manor mnr, market mkt, meadow mdw, meadows mdws,
  mill ml, mills mls, mission msn, motorway mtwy mwy, mount mt, mountain mtn, orchard orch, park pk,
  passage psge, pines pnes, plains plns, point pt, port prt, prairie pr, precinct prec, private pvt,
  promenade prom, ranch rnch, rapids rpds, ridge rdg rdge, river riv, sainte ste, shore shr,
  shores shrs, skyway skwy, spring spg, springs spgs, station stn sta, stream strm, summit smt,
  township twp, trace trce, trading trdg, trafficway trfy, union un, upper upr, valley vly,
  viaduct via, view vw, village vlg, ville vl, vista vis, wharf whf, yard yd, on upon`);
