/** The app's look in CSS that an old phone understands: no variables, no grid, no web font. */
export const STYLES = `
* { box-sizing: border-box }
body { margin: 0; background: #F8FAFC; color: #0F172A; -webkit-text-size-adjust: 100%;
  font: 15px/1.45 -apple-system, system-ui, Roboto, "Apple SD Gothic Neo", "Noto Sans KR", sans-serif;
  word-break: keep-all; word-wrap: break-word }
header { border-bottom: 1px solid #E2E8F0; font-size: 18px; font-weight: 700 }
header div, main { max-width: 640px; margin: 0 auto; padding: 16px }
h1 { margin: 4px 0; font-size: 22px; line-height: 1.3 }
h2 { margin: 0; font-size: 16px; font-weight: 600 }
p { margin: 4px 0 12px }
.quiet { color: #475569; font-size: 14px }
.card { margin: 12px 0; padding: 12px; border: 1px solid #E2E8F0; border-radius: 12px; background: #FFF }
.notes { margin: 8px 0 0; white-space: pre-wrap }
.pill { float: right; margin-left: 8px; padding: 3px 10px; border: 1px solid; border-radius: 12px;
  font-size: 12px; font-weight: 700 }
.banner { margin: 12px 0; padding: 12px; border: 1px solid; border-radius: 12px }
.open, .caution { color: #B45309; background: #FFFBEB; border-color: #FDE68A }
.fixed { color: #15803D; background: #F0FDF4; border-color: #BBF7D0 }
.bad { color: #B91C1C; background: #FEF2F2; border-color: #FECACA }
.photos a { display: block; margin-top: 8px }
.photos a:active, .button:active { opacity: .7 }
.photos img { display: block; width: 100%; aspect-ratio: auto 4 / 3; border-radius: 8px; background: #F1F5F9;
  font-size: 12px }
label { display: block; margin: 16px 0 6px; font-size: 14px; font-weight: 600 }
input, .button { width: 100%; min-height: 46px; font: inherit }
input { padding: 0 12px; border: 1px solid #64748B; border-radius: 8px; background: #FFF; font-size: 16px }
.error { color: #B91C1C; font-size: 14px }
.button { display: block; margin-top: 10px; padding: 12px; border: 0; border-radius: 10px; cursor: pointer;
  background: #334155; color: #FFF; font-weight: 600; text-align: center; text-decoration: none }
.plain { background: none; color: #334155 }
.danger { background: #B91C1C }
.kakao { border-radius: 12px; background: #FEE500; color: rgba(0, 0, 0, .85) }
.kakao svg { margin-right: 8px; vertical-align: -3px }
`.replace(/\s*\n\s*/g, ' ');
