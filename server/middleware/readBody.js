import express from 'express';
import { Refusal } from '../services/Refusal.js';

// Leaves the checked and normalised fields in req.body.
export const readBody = (schema) => [
  express.json({ limit: '4kb', inflate: false }),
  (req, res, next) => {
    // A body that is no object is read as an empty form, which asks for its first field.
    const { data, error } = schema.safeParse({ ...req.body });
    if (error) throw new Refusal(400, error.issues[0].message);
    req.body = data;
    next();
  },
];
