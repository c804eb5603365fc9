// Leaves the token's claims in req.bearer. Whether a reset has ended the token is for the account
// service to say, in the same statement that acts on it.
export const readBearer = (tokens) => (req, res, next) => {
  req.bearer = tokens.read(req.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1]);
  next();
};
